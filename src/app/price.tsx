export { PriceScreen as default } from '../screens/price/price-screen';
