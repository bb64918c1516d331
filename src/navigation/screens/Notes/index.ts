import { NotesAreaCard } from '../../../components/Notes/NotesAreaCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { NoteDetailScreen } from './NoteDetailScreen';
import { NoteFormSheet } from './NoteFormSheet';
import { NotesScreen } from './NotesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that note. The other parameters fill in a new one. */
      NoteForm: { id?: string; kind?: string; title?: string; body?: string } | undefined;
    }
  }
}

export const notesView: AreaView = {
  Card: NotesAreaCard,
  cardWidth: 'half',
  Screen: NotesScreen,
  detailScreens: { note: NoteDetailScreen },
  routes: [defineSheet('NoteForm', 'form/note', NoteFormSheet)],
};
