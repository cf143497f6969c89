import { availableParallelism } from 'node:os';
import { inRoot } from '../paths';
import { runProgram } from '../run-program';
import { takeTurn } from './take-turn';

interface Export {
  platforms: ('web' | 'ios' | 'android')[];
  outDir: string;
  /** With none, the app calls the origin that served it. */
  apiUrl?: string;
  flags?: string[];
}

/** Exports the release variant. Exports share Metro's and NativeWind's caches, so they take turns. */
export const expoExport = ({ platforms, outDir, apiUrl, flags = [] }: Export): Promise<void> =>
  takeTurn('expo-export', () =>
    runProgram(
      'expo',
      [
        'export',
        ...platforms.flatMap((platform) => ['--platform', platform]),
        ...['--output-dir', outDir],
        ...flags,
        // Hermes ships no compiler for Linux on Arm.
        ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      ],
      {
        cwd: inRoot('mobile'),
        env: {
          NODE_ENV: 'production',
          APP_VARIANT: undefined,
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_NO_DOTENV: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
        },
      },
    ),
  );

/** Both phone bundles, with their source maps apart as in a release. They call no real service. */
export const exportPhones = (outDir: string): Promise<void> =>
  expoExport({
    platforms: ['ios', 'android'],
    outDir,
    apiUrl: 'https://api.mendlane.example',
    // Each worker must warm Babel up, and other steps can use the rest of the cores.
    flags: ['--source-maps', '--max-workers', String(Math.ceil(availableParallelism() / 2))],
  });
