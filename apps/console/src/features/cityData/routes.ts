import type { RouteObject } from 'react-router';
import { AreasPage } from './areas/AreasPage';
import { BinsPage } from './bins/BinsPage';
import { CategoriesPage } from './categories/CategoriesPage';
import { ContactsPage } from './contacts/ContactsPage';
import { CityFiguresPage } from './figures/CityFiguresPage';
import { PlacesPage } from './places/PlacesPage';

export const cityDataRoutes: RouteObject[] = [
  { path: 'bins/:id?', Component: BinsPage },
  { path: 'places/:kind?/:id?', Component: PlacesPage },
  { path: 'contacts/:id?', Component: ContactsPage },
  { path: 'city-figures', Component: CityFiguresPage },
  { path: 'settings/categories/:id?', Component: CategoriesPage },
  { path: 'settings/areas/:id?', Component: AreasPage },
];
