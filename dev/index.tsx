import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '@/Root';

import { browserDevice } from './browserDevice';
import { preloadReferenceClips } from './sampleClips';

// In a browser, social login redirects a pop-up window here, which hands the result to its opener.
maybeCompleteAuthSession();

preloadReferenceClips();
registerRootComponent(() => <Root device={browserDevice} />);
