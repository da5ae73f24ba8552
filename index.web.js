import './global.css';
import './services/tasks';
import { registerRootComponent } from 'expo';
import { Root } from './preview/Root.jsx';

registerRootComponent(Root);
