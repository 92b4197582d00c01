// Puts the browser app into a tarball, and into an install from a git URL.
import { execSync } from 'node:child_process';

if (!process.env.SKIP_BROWSER_BUILD) {
  execSync('npm run build', { stdio: 'inherit' });
}
