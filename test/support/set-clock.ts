// Loaded before a test file, so that even its constants see the set time.
import { setClock } from './clock';

setClock();
