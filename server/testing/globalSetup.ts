import { buildWorkers } from '../../scripts/buildServer';

export default buildWorkers;
