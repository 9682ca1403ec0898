/** Test files share a process, so that packages load once. This runs before each of them. */
import { vi } from 'vitest';

vi.resetModules();
vi.useRealTimers();
vi.unstubAllEnvs();
