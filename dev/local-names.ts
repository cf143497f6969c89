import 'reflect-metadata';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = [
  '127.0.0.0/8',
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
];

export function isLocalAddress(address: string): boolean {
  const local = LOCAL_RANGES.map((range) => ipaddr.parseCIDR(range));
  return ipaddr.subnetMatch(ipaddr.parse(address), { local }) === 'local';
}

/** With this, a device that trusts an authority believes it only about localhost and private addresses. */
export function localNamesOnly(): x509.Extension {
  const names = [{ dNSName: 'localhost' }, ...LOCAL_RANGES.map((iPAddress) => ({ iPAddress }))];
  const subtrees = names.map((name) => new GeneralSubtree({ base: new GeneralName(name) }));
  const constraints = new NameConstraints({ permittedSubtrees: new GeneralSubtrees(subtrees) });
  return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

export const limitsNames = (cert: string): boolean =>
  new x509.X509Certificate(cert).getExtension(id_ce_nameConstraints) !== null;
