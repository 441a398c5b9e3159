// The release's PushGateway. A vendor's would take its place here, and reach a closed app too.
export { listenerGateway as pushGateway } from '../services/push.service';
