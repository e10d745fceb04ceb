import { execSync } from 'node:child_process';

/** Browser tests run on static builds of the app (with dev's stand-ins) and of the staff site. */
export default function build() {
  if (process.env.E2E_SKIP_BUILD) return;
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo export --platform web --output-dir dist/web', { env, cwd: 'dev' });
  execSync('npm run build -w admin');
}
