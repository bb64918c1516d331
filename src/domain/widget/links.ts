import type { Destination } from '../agenda/agendaItem';

export const TODAY_URL = 'mirador://';
export const CAPTURE_URL = 'mirador://capture';

function buildUrl(...segments: string[]): string {
  return TODAY_URL + segments.map(encodeURIComponent).join('/');
}

export function buildDestinationUrl(destination: Destination): string {
  switch (destination.type) {
    case 'record':
      return buildUrl('record', destination.collection, destination.id);
    case 'area': {
      const url = buildUrl('area', destination.area);
      return destination.section ? `${url}?section=${encodeURIComponent(destination.section)}` : url;
    }
    case 'event':
      return buildUrl('event', destination.id, destination.date);
    case 'reminder':
      return buildUrl('reminder', destination.id);
  }
}
