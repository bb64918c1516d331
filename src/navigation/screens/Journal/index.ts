import { JournalCard } from '../../../components/Journal/JournalCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { JournalEditor } from './JournalEditor';
import { JournalEntryDetailScreen } from './JournalEntryDetailScreen';
import { JournalScreen } from './JournalScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that entry. The other parameters fill in a new one. */
      JournalEntryForm: { id?: string; title?: string; body?: string; date?: string } | undefined;
    }
  }
}

export const journalView: AreaView = {
  Card: JournalCard,
  cardWidth: 'half',
  Screen: JournalScreen,
  detailScreens: { journalEntry: JournalEntryDetailScreen },
  routes: [defineSheet('JournalEntryForm', 'form/journalEntry', JournalEditor)],
};
