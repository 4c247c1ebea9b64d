export { healthConnect as phoneHealth } from './healthConnect';
