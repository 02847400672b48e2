import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../../test/appDriver';
import { ASHA } from '../../../test/builders';
import { failConnection, withholdResponse } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';

async function fillChildForm(name) {
  await enterText('Name', name);
  await pressControls(
    'Class 7',
    /^Target Olympiad:/,
    'IMO',
    /^Exam date:/,
    'Wed, 20 Jan 2027',
  );
}

test.each(['अनन्या', "D'Souza", '<b>Ria</b>'])(
  'the name %s is saved and shown as typed',
  async name => {
    await launchSignedInApp(createFakeServices({ children: [] }));
    await fillChildForm(name);
    await pressControls('Save and start');
    expect(
      screen.getByLabelText(`${name}, Class 7. Switch child`),
    ).toBeOnTheScreen();
    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test('a failed save is retried with the same child', async () => {
  const services = createFakeServices({ children: [] });
  services.server.handlers['POST /children'] = failConnection;
  await launchSignedInApp(services);
  await fillChildForm('Ria');
  await pressControls('Save and start', 'Save and start');
  const [first, second] = services.server.listRequests('POST /children');
  expect(screen.getByText(/^We couldn't reach Padak/)).toBeOnTheScreen();
  expect(second).toEqual(first);
});

test('deleting the last child opens Child Setup', async () => {
  await launchSignedInApp(createFakeServices({ children: [ASHA] }));
  await pressControls('Settings', 'Asha', 'Delete child', 'Delete');
  expect(screen.getByText('Add your child')).toBeOnTheScreen();
});

describe('editing the name', () => {
  let server;

  beforeEach(async () => {
    const services = createFakeServices();
    ({ server } = services);
    await launchSignedInApp(services);
    await pressControls('Settings', 'Asha');
    await enterText('Name', 'Aasha');
  });

  test("sends no other field, so that another phone's edit is kept", async () => {
    await pressControls('Save changes');
    expect(server.listRequests('PATCH /children/:id')[0].body).toEqual({
      name: 'Aasha',
      localDate: '2027-01-10',
    });
  });

  test('and undoing the edit after a save without a response sends the original name', async () => {
    server.handlers['PATCH /children/:id'] = failConnection;
    await pressControls('Save changes');
    await enterText('Name', 'Asha');
    await pressControls('Save changes');
    expect(server.listRequests('PATCH /children/:id')[1].body.name).toBe(
      'Asha',
    );
  });

  test('Back during a slow save says that the save continues', async () => {
    server.handlers['PATCH /children/:id'] = withholdResponse;
    await pressControls('Save changes', 'Back');
    expect(screen.getByText('Still saving')).toBeOnTheScreen();
  });

  test.each(['\u200B', '\u200D', '\u2800', '\u3164'])(
    'to only %j is refused',
    async name => {
      await enterText('Name', name);
      await pressControls('Save changes');
      expect(server.listRequests('PATCH /children/:id')).toEqual([]);
      expect(screen.getAllByText("Enter your child's name.")).not.toEqual([]);
    },
  );
});
