/** The dev entry: the app in a browser, on stand-ins for the phone's services. */
import '@expo/metro-runtime';

import { exposeFlowBridge } from './preview/flowBridge';
import { startPreview } from './preview/startPreview';

if (window.hopmileFlowSettings) exposeFlowBridge(window.hopmileFlowSettings);
else startPreview();
