export { storage } from './asyncStorage';
export { files } from './files';
export { otherApps } from './linking';
export { network } from './netInfo';
export { keychain } from './secureStore';
