import App from '../App';
import { pollingGateway } from './pollingGateway';

/** Metro gives this to index.ts in place of App when APP_VARIANT is "development". */
export default function DevApp() {
  return <App pushGateway={pollingGateway} />;
}
