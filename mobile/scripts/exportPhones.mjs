import { expoExport } from './expoExport.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expoExport('--platform', 'android', '--platform', 'ios', '--output-dir', 'dist-phones', ...bytecode);
