export * from '../../../dev/scripts/testCompany';
export * from '../../../dev/scripts/testMail';
export * from './actions';
export * from './network';
export * from './renderApp';
