import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { holdSplash } from './src/lib/splash';

holdSplash();
registerRootComponent(Root);
