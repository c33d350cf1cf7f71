import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/backgroundTasks';

registerRootComponent(App);
