export { ApiKeyScreen as default } from '../../screens/api-key/api-key-screen';
