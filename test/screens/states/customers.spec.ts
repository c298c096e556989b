import { disconnectServer, reconnectServer } from '@test/support/browserTest';
import { putCustomer } from '@test/support/customers';
import { createCaller } from '@test/support/phoneTest';
import { captureInVariants } from '../variants';

captureInVariants(
  'Customer states',
  ['small-light-fr', 'phone-dark-tr'],
  async ({ company, openApp, createDriver, t }) => {
    const [page] = await Promise.all([
      openApp('selin'),
      createCaller(company),
      putCustomer(
        company,
        { name: 'Alice Moreau', companyName: 'Atelier Rive', phones: [], email: 'alice@atelierrive.example' },
        'alice',
      ),
    ]);
    const { findText, tapButton, fillField, searchFor, openPath, scrollBy, dismissOverlay, captureState } =
      createDriver(page);

    async function discardForm() {
      await tapButton('common.actions.back');
      await tapButton('common.actions.discard');
    }

    await openPath('/customers');
    await searchFor('zzz');
    await captureState('customers-no-match', 'customers.directory.noMatch');
    await openPath('/customer/unknown');
    await captureState('customer-missing', 'customers.card.missingTitle');
    await openPath('/customer/alice');
    await captureState('customer-of-teammate', 'customers.activity.empty');
    await openPath('/customer-form?id=alice');
    await captureState('customer-form-locked', 'customers.form.lockedTitle');

    await openPath('/customers');
    await tapButton('customers.customer.add');
    await fillField('customers.fields.phones', '0555 111 22 33');
    await tapButton('customers.customer.addPhone');
    await page.getByRole('textbox', { name: t('customers.fields.otherPhone', { position: 2 }) }).fill('0555 11');
    await fillField('customers.fields.email', 'ayse');
    await captureState('customer-form-hints', 'customers.hints.duplicatePhone', { name: 'Ayşe Demir' });
    await discardForm();

    await openPath('/customer/ayse');
    await findText('Boardroom table').click();
    await fillField('customers.fields.title', '');
    await fillField('customers.fields.amount', '12.500,505');
    await tapButton('common.actions.save');
    await captureState('customer-proposal-errors', 'customers.errors.title');
    await tapButton('customers.proposal.delete');
    await captureState('customer-proposal-delete', 'customers.proposal.deleteTitle');
    await dismissOverlay();
    await discardForm();

    await disconnectServer(page);
    await tapButton('customers.activity.add');
    await fillField('customers.fields.text', 'Moving to Levent');
    await tapButton('common.actions.save');
    await findText(t('common.sync.pending')).waitFor();
    await scrollBy(1000);
    await captureState('customer-timeline-queued', 'common.sync.pending');
    await findText('Moving to Levent').click();
    await tapButton('customers.activity.delete');
    await captureState('customer-activity-delete', 'customers.activity.deleteTitle');
    await dismissOverlay();
    await tapButton('common.actions.back');

    await tapButton('common.actions.edit');
    await fillField('customers.fields.companyName', 'Demir Hukuk');
    await tapButton('common.actions.save');
    await findText('Demir Hukuk').waitFor();
    await openPath('/customers');
    await searchFor('xyz');
    await captureState('customers-offline-no-match', 'customers.directory.noCachedMatch');
    await searchFor('');
    await company.callApi('panel', 'DELETE', '/v1/customers/ayse');
    await reconnectServer(page);
    await captureState('customers-conflict', 'customers.directory.conflict');
    await tapButton('customers.directory.review');
    await captureState('customer-deleted-conflict', 'common.sync.conflictTitle');
  },
);
