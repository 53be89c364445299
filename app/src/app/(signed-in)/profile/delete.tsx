export { AccountDeletion as default } from '../../../shell/AccountDeletion';
