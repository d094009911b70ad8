import { myChampionshipsSchema } from '@vilacopa/contract/schemas';
import { describeBackends, expectErrorCode } from '../support/describe-backends';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';

describeBackends((scenarios) => {
  const search = (q, cursor?) => scenarios.visitor.searchChampionships({ query: { q, cursor } });

  describe('search', () => {
    let driver;
    beforeAll(async () => {
      driver = await scenarios.createOpenChampionship({ name: 'Taça São João' });
      await scenarios.createDraft({ name: 'Taça São Jorge' });
    });

    test.each(['taca sao', 'JOÃO  taça'])(
      '%j finds the championship and not the draft',
      async (query) => {
        expect((await search(query)).items).toMatchObject([{ name: 'Taça São João' }]);
      },
    );

    test('finds a code typed in lower case', async () => {
      expect((await search(driver.settings.code.toLowerCase())).items).toMatchObject([
        driver.params,
      ]);
    });

    test.each(['%', '_', '\\'])('treats %s as text', async (query) => {
      expect((await search(query)).items).toEqual([]);
    });

    test('pages without gaps or repeats', async () => {
      for (let index = 0; index < 25; index += 1)
        await scenarios.createOpenChampionship({ name: `Liga ${index}`, owner: driver.owner });
      const firstPage = await search('liga');
      const secondPage = await search('liga', firstPage.nextCursor);
      expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(
        Array.from({ length: 25 }, (_, index) => `Liga ${24 - index}`),
      );
      expect(secondPage.nextCursor).toBeNull();
    });
  });

  test('an organised championship features its live match', async () => {
    const { driver, match, home } = await scenarios.createLiveMatch();
    const lists = await driver.api.listMyChampionships();
    expect(lists.organised).toMatchObject([
      {
        approvedCount: 8,
        liveMatchCount: 1,
        featuredMatch: { id: match.id, homeTeam: { name: home.name } },
      },
    ]);
    expect(myChampionshipsSchema.parse(lists)).toEqual(lists);
  });

  test('an organised championship counts the payments to confirm', async () => {
    const driver = await scenarios.createOpenChampionship(PAID_CHAMPIONSHIP);
    const { api: manager } = await scenarios.signUp();
    await manager.updateEntry({
      params: await driver.registerTeam({ manager }),
      body: { paymentStatus: 'awaiting_confirmation' },
    });
    expect((await driver.api.listMyChampionships()).organised).toMatchObject([
      { unconfirmedPaymentCount: 1 },
    ]);
  });

  test('following lists a championship until it is unfollowed', async () => {
    const { params } = await scenarios.createOpenChampionship();
    const { api } = await scenarios.signUp();
    await api.followChampionship({ params });
    expect((await api.listMyChampionships()).followed).toMatchObject([params]);
    await api.unfollowChampionship({ params });
    expect((await api.listMyChampionships()).followed).toEqual([]);
  });

  test.each(['deleteSession', 'deleteAccount'])(
    'the token stops working after %s',
    async (endpointName) => {
      const { api } = await scenarios.signUp();
      await api[endpointName]();
      await expectErrorCode(api.getAccount(), 'unauthenticated');
    },
  );

  test("deleting the organiser's account leaves the results intact", async () => {
    const { driver, home, addEvent } = await scenarios.createLiveMatch();
    await addEvent({ playerId: home.players[0].id });
    const view = await driver.getView();
    await driver.api.deleteAccount();
    expect(await driver.getView()).toEqual({ ...view, ownerId: null, version: view.version + 1 });
  });
});
