export { PayoutDetailsScreen as default } from '../screens/payout-details/payout-details-screen';
