// A phone takes a tab that is not shown out of the view tree by itself.
export { Fragment as TabPage } from 'react';
