export { healthKit as phoneHealth } from './healthKit';
