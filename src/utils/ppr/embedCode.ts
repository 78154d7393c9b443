import type { MovementKind } from './types';
import { t } from '../i18n';

const PATHS = { ppr: 'ppr', bookOut: 'book-out' };

export function getEmbedUrl(serverUrl: string, airfieldId: string, kind: MovementKind): string {
  return `${serverUrl}/embed/${airfieldId}/${PATHS[kind]}`;
}

export function buildEmbedCode(url: string, kind: MovementKind): string {
  const style = 'width:100%;max-width:520px;height:720px;border:0;border-radius:20px';
  return `<iframe src="${url}" title="${t(`ppr.titles.${kind}`)}" style="${style}"></iframe>`;
}
