import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/createNativeServices';

registerApp(createNativeServices());
