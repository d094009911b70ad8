import { createClientWithToken } from '../../dev/code-inbox';
import { getDateFromToday } from '../../dev/samples/championship-driver';
import { describeBackends, expectErrorCode } from '../support/describe-backends';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';

describeBackends((scenarios) => {
  async function createPendingEntry() {
    const driver = await scenarios.createOpenChampionship(PAID_CHAMPIONSHIP);
    const { api: manager } = await scenarios.signUp();
    const entry = await driver.registerTeam({ manager });
    return {
      driver,
      manager,
      entry,
      updateAs: (api, body) => api.updateEntry({ params: entry, body }),
    };
  }

  test.each([
    ['en', 'Need 1 more teams'],
    ['pt-BR', 'Falta 1 time'],
  ])('closing one team short is rejected in %s', async (language, message) => {
    const driver = await scenarios.createOpenChampionship();
    await driver.addApprovedTeams(7);
    const api = createClientWithToken(scenarios.backend, driver.owner.token, language);
    await expect(api.closeRegistration({ params: driver.params })).rejects.toMatchObject({
      status: 409,
      message,
    });
  });

  test('five approvals racing for the last vacancy admit one', async () => {
    const driver = await scenarios.createOpenChampionship();
    await driver.addApprovedTeams(7);
    const entries = await Promise.all([1, 2, 3, 4, 5].map(() => driver.registerTeam()));
    const results = await Promise.allSettled(entries.map((entry) => driver.approveEntry(entry)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await driver.getView()).teams).toHaveLength(8);
  });

  test('racing draws create one set of matches', async () => {
    const driver = await scenarios.createReadyChampionship();
    await Promise.allSettled([driver.drawFixtures(), driver.drawFixtures(), driver.drawFixtures()]);
    expect((await driver.getView()).matches).toHaveLength(12);
  });

  test('approval requires payment', async () => {
    const { driver, updateAs } = await createPendingEntry();
    await expectErrorCode(updateAs(driver.api, { approval: 'approved' }), 'payment_required');
  });

  test.each([
    { paymentStatus: 'paid' },
    { approval: 'approved' },
    { paymentStatus: 'awaiting_confirmation', approval: 'approved' },
  ])('a manager cannot set %j', async (body) => {
    const { manager, updateAs } = await createPendingEntry();
    await expectErrorCode(updateAs(manager, body), 'not_owner');
  });

  test('a rejected payment can be reported again', async () => {
    const { driver, manager, updateAs } = await createPendingEntry();
    await updateAs(driver.api, { paymentStatus: 'rejected', reason: 'Não caiu' });
    expect(await updateAs(manager, { paymentStatus: 'awaiting_confirmation' })).toMatchObject({
      paymentStatus: 'awaiting_confirmation',
      reason: null,
    });
  });

  test('rejecting a team requires a reason', async () => {
    const { driver, updateAs } = await createPendingEntry();
    await expectErrorCode(
      updateAs(driver.api, { approval: 'rejected', reason: '  ' }),
      'reason_required',
    );
  });

  test('an entry keeps the fee and key that it was made with', async () => {
    const { driver, manager } = await createPendingEntry();
    await driver.api.updateChampionship({
      params: driver.params,
      body: { feeCents: 100, pixKey: 'new@example.com' },
    });
    expect((await manager.listEntries({ params: driver.params })).items).toMatchObject([
      { feeCents: 35_000, pixKey: '52998224725', pixRecipient: 'Marta Ribeiro' },
    ]);
  });

  test('a payment does not change the public view', async () => {
    const { driver, updateAs } = await createPendingEntry();
    const expectedView = await driver.getView();
    await updateAs(driver.api, { paymentStatus: 'paid' });
    expect(await driver.getView()).toEqual(expectedView);
  });

  test('a team enters only once', async () => {
    const { manager, entry } = await createPendingEntry();
    await expectErrorCode(
      manager.createEntry({ body: { ...entry, txid: 'A'.repeat(25) } }),
      'team_already_registered',
    );
  });

  test("deleting a team that paid keeps the organiser's record of the payment", async () => {
    const { driver, manager, entry } = await createPendingEntry();
    await driver.approveEntry(entry);
    await manager.deleteTeam({ params: entry.team });
    expect((await driver.api.listEntries({ params: driver.params })).items).toMatchObject([
      { paymentStatus: 'paid', approval: 'rejected' },
    ]);
  });

  test('a team that withdrew after paying keeps its payment when it registers again', async () => {
    const { driver, manager, entry } = await createPendingEntry();
    await driver.approveEntry(entry);
    await manager.deleteEntry({ params: entry });
    expect(await manager.createEntry({ body: { ...entry, txid: 'A'.repeat(25) } })).toMatchObject({
      txid: entry.txid,
      paymentStatus: 'paid',
      approval: 'pending',
    });
  });

  test('a withdrawn team cannot be approved', async () => {
    const { driver, manager, entry } = await createPendingEntry();
    await driver.approveEntry(entry);
    await manager.deleteEntry({ params: entry });
    await expectErrorCode(driver.approveEntry(entry), 'team_withdrawn');
  });

  test('withdrawing does not erase a rejection', async () => {
    const { driver, manager, entry, updateAs } = await createPendingEntry();
    await updateAs(driver.api, { approval: 'rejected', reason: 'Só veteranos' });
    await manager.deleteEntry({ params: entry });
    await expectErrorCode(manager.createEntry({ body: entry }), 'team_already_registered');
  });

  test('following a draft while it is deleted never fails with a server error', async () => {
    const owner = await scenarios.signUp();
    for (let attempt = 0; attempt < 12; attempt += 1) {
      const { params } = await scenarios.createDraft({ owner });
      const [, follow] = await Promise.allSettled([
        owner.api.deleteChampionship({ params }),
        owner.api.followChampionship({ params }),
      ]);
      expect(follow.reason?.status ?? 200).toBeLessThan(500);
    }
  });

  test('an entry after the deadline is rejected', async () => {
    const driver = await scenarios.createOpenChampionship({ regDeadline: getDateFromToday(-1) });
    await expectErrorCode(driver.registerTeam(), 'deadline_passed');
  });

  test('an entry beyond capacity is rejected', async () => {
    await expectErrorCode(
      (await scenarios.createReadyChampionship()).registerTeam(),
      'championship_full',
    );
  });

  test('removing an approved team reopens registration', async () => {
    const driver = await scenarios.createReadyChampionship();
    const { items } = await driver.api.listEntries({ params: driver.params });
    await driver.api.updateEntry({
      params: items[0],
      body: { approval: 'rejected', reason: 'Desistiu' },
    });
    expect((await driver.getView()).status).toBe('registration');
  });

  test('raising the team count reopens registration', async () => {
    const driver = await scenarios.createReadyChampionship();
    expect(
      await driver.api.updateChampionship({ params: driver.params, body: { teamCount: 16 } }),
    ).toMatchObject({ status: 'registration' });
  });

  test('the team count cannot drop below the approved teams', async () => {
    const driver = await scenarios.createOpenChampionship({ teamCount: 16 });
    await driver.addApprovedTeams(9);
    await expectErrorCode(
      driver.api.updateChampionship({ params: driver.params, body: { teamCount: 8 } }),
      'team_count_below_approved',
    );
  });

  test('the format is locked by the draw', async () => {
    const driver = await scenarios.createDrawnChampionship();
    await expectErrorCode(
      driver.api.updateChampionship({ params: driver.params, body: { format: 'knockout' } }),
      'settings_locked',
    );
  });

  test.each([
    [{ feeCents: 100 }, 'pix_key_required'],
    [{ feeCents: 100, pixKey: '51998259765' }, 'pix_key_ambiguous'],
    [{ startDate: '2027-02-30' }, 'invalid_input'],
  ])('creating a championship with %j is rejected', async (input, expectedCode) => {
    await expectErrorCode(scenarios.createDraft(input), expectedCode);
  });

  test('a deleted draft is no longer found', async () => {
    const driver = await scenarios.createDraft();
    await driver.getView();
    await driver.api.deleteChampionship({ params: driver.params });
    await expectErrorCode(driver.getView(), 'championship_not_found');
  });
});
