import { startExpo } from './start-expo';

startExpo();
