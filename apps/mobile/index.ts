import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/backgroundTasks';
// A browser offers its install prompt once, as the page loads.
import './src/device/offline/install';

registerRootComponent(App);
