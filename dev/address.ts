import { networkInterfaces } from 'node:os';
import { Problem } from '../scripts/terminal';
import { isLocalAddress } from './local-names';
import { probePort } from './ports';

interface Address {
  /** What the server binds. */
  host: string;
  port: number;
  publicUrl: string;
  /** Names beyond the loopback ones that its certificate needs. */
  otherHosts: string[];
}

const DEFAULT_PORT = '8443';
// How Android's emulator reaches the computer that it runs on.
const EMULATOR_HOST = '10.0.2.2';
const VIRTUAL_INTERFACE = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet)/;

function lanAddress() {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(
      ({ address, family, internal }) => family === 'IPv4' && !internal && isLocalAddress(address),
    );
  if (!found)
    throw new Problem(
      '--lan needs this computer to be on a private network, such as 192.168.x.x, and it is on none.',
    );
  return found.address;
}

export async function chooseAddress(lan: boolean): Promise<Address> {
  const typed = process.env.PORT ?? DEFAULT_PORT;
  const port = Number(typed);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Problem(`PORT is a number from 1 to 65535, not “${typed}”.`);
  }
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  await probePort(port, host).catch((error: unknown) => {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is in use by another program' : 'is not yours to open';
    throw new Problem(`Port ${port} ${cause}. Choose another, as in: PORT=9443 npm start`);
  });
  const name = lan ? lanAddress() : 'localhost';
  const otherHosts = lan ? [EMULATOR_HOST, name] : [EMULATOR_HOST];
  return { host, port, publicUrl: `https://${name}:${port}`, otherHosts };
}
