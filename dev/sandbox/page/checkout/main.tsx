import { renderPage } from '../renderPage';
import CheckoutPage from './CheckoutPage';
import './checkout.css';

const checkoutId = new URLSearchParams(window.location.search).get('id') ?? '';

renderPage(<CheckoutPage id={checkoutId} />);
