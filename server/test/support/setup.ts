import { afterAll } from 'vitest';
import { removeTemporaryDirectories } from './region-directory.js';

afterAll(removeTemporaryDirectories);
