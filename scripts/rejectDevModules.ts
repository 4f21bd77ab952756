import path from 'node:path';
import { normalizePath, type Plugin } from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEV_MODULE_PATTERN = /^(dev|test|bench)\/|\.test\.tsx?$/;

/** Fails a production build that imports a stand-in, a sample or a test. */
export function rejectDevModules(): Plugin {
  return {
    name: 'reject-dev-modules',
    apply: 'build',
    buildEnd() {
      const devModules = [...this.getModuleIds()]
        .map(id => normalizePath(path.relative(ROOT_DIRECTORY, id)))
        .filter(modulePath => DEV_MODULE_PATTERN.test(modulePath));
      if (devModules.length > 0) {
        this.error(`The production build imports ${devModules.join(', ')}`);
      }
    },
  };
}
