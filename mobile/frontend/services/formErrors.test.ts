import { Refusal } from '@quadhop/contract';
import { putErrorOnForm } from './formErrors';

function errorsAfter(error, fieldFor) {
  const errors = {};
  const form = {
    getValues: () => ({ phone: '555', pickup: null, photos: [], code: '' }),
    setError: (field, { message }) => (errors[field] = message),
  };
  putErrorOnForm(form, error, fieldFor);
  return errors;
}

test('each message goes to its field, and one with no field is still shown', () => {
  const fields = { phone: 'Too short', 'pickup.name': 'Too long', photoIds: 'Add one', holdCents: 'Wrong' };
  expect(errorsAfter(new Refusal('invalid', { fields }), { photoIds: 'photos' })).toEqual({
    phone: 'Too short',
    pickup: 'Too long',
    photos: 'Add one',
    root: 'Wrong',
  });
});

test('a code can name a field', () => {
  expect(errorsAfter(new Refusal('wrong_code'), { wrong_code: 'code' })).toEqual({
    code: 'That code is not right',
  });
});

test('a fault of the app’s own shows no raw error', () => {
  expect(errorsAfter(new TypeError('x is undefined'))).toEqual({ root: 'Something went wrong. Try again.' });
});
