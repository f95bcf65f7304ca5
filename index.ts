import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from './App';

// In a browser, sign-in ends by opening this page in its pop-up, which only has to hand back the result.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(App);
