import { PeopleCard } from '../../../components/People/PeopleCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { InteractionFormSheet } from './InteractionFormSheet';
import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonFormSheet } from './PersonFormSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that person. The other parameters fill in a new one. */
      PersonForm: { id?: string; name?: string; phone?: string } | undefined;
      InteractionForm:
        { id?: string; personId?: string; type?: string; date?: string; note?: string } | undefined;
    }
  }
}

export const peopleView: AreaView = {
  Card: PeopleCard,
  cardWidth: 'full',
  Screen: PeopleScreen,
  detailScreens: { person: PersonDetailScreen },
  routes: [
    defineSheet('PersonForm', 'form/person', PersonFormSheet),
    defineSheet('InteractionForm', 'form/interaction', InteractionFormSheet),
  ],
};
