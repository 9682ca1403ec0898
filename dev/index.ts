import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/createNativeServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';

registerApp({ ...createNativeServices(), billing: createFakeBilling(), push: createFakePush() });
