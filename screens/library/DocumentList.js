import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { Fragment } from 'react';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { ROUTES } from '../../navigation/routes.js';
import { CATEGORIES } from '../../reference/library/categories.js';
import { DOCUMENTS } from '../../reference/library/documents.js';
import { PLANT_LIST_SOURCE, PLANT_LIST_TITLE } from './plants/plantListText.js';

const ROWS = [
  {
    id: 'plants',
    category: 'plants',
    title: PLANT_LIST_TITLE,
    summary: PLANT_LIST_SOURCE,
    routeName: ROUTES.plantList,
  },
  ...DOCUMENTS.map((document) => ({ ...document, routeName: ROUTES.document, params: { topic: document.id } })),
];
const ROWS_BY_CATEGORY = groupBy(ROWS, (row) => row.category);

/** Every document, under its category. */
export default function DocumentList() {
  const navigation = useNavigation();
  const categories = Object.entries(CATEGORIES).filter(([category]) => ROWS_BY_CATEGORY[category]);

  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {categories.map(([category, { label, icon }]) => (
        <Fragment key={category}>
          <SectionHeading>{label}</SectionHeading>
          <RowGroup>
            {ROWS_BY_CATEGORY[category].map(({ id, title, summary, routeName, params }) => (
              <ListRow
                key={id}
                icon={icon}
                title={title}
                subtitle={summary}
                onPress={() => navigation.navigate(routeName, params)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollContent>
  );
}
