import { getPorts } from './emulator-config';

const basePort = process.env.MILEPOST_BASE_PORT;

/** The ports for Node processes. Set MILEPOST_BASE_PORT to run a second environment beside the first. */
export const ports = getPorts(basePort ? Number(basePort) : undefined);
