import { CATEGORY_LIST } from './categoryList';
import { ItemFormScreen } from './ItemFormScreen';
import { ItemListScreen } from './ItemListScreen';
import * as translations from './locales';

export const accountingFeature = {
  translations,
  stackScreens: {
    Categories: () => <ItemListScreen list={CATEGORY_LIST} />,
    CategoryForm: () => <ItemFormScreen list={CATEGORY_LIST} />,
  },
};
