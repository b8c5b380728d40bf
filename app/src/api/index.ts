export { endpointsOf, type Endpoints, type NewInstitute } from './endpoints';
export { createApi, type Api } from './http';
export { attempt, type Failure, type Result } from './result';
