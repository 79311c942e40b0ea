import './zod-without-eval';
import { installForOffline } from './app-update.web';

installForOffline();
