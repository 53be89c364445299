// Jest loads the whole app anew for each test file, which costs more than the tests do. So there is one.
import './routes';
import './shell';
import './garage';
import './map';
import './chat';
import './location';
import './widget';
import './assistant';
import './booking';
