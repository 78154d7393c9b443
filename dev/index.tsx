import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../src/App';
import { PreviewFrame } from './panel/PreviewFrame';
import { previewServices } from './services/previewServices';
import './preview.css';

function Preview(): ReactNode {
  return (
    <PreviewFrame>
      <App services={previewServices} />
    </PreviewFrame>
  );
}

registerRootComponent(Preview);
