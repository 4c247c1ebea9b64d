/** One simulated phone: a browser page whose stand-ins a flow controls. */
import { expect, type Page } from '@playwright/test';

import type { StandInControls } from '../../dev/standIns';
import { findAccessibilityFaults } from './accessibility';
import { requestSignInCode } from './account';
import { API_URL } from './settings';

export const SCREENS = {
  regular: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

type Screen = (typeof SCREENS)[keyof typeof SCREENS];

type RemoteMethod<Method> = Method extends (...args: infer Args) => infer Result
  ? (...args: Args) => Promise<Awaited<Result>>
  : never;

type RemoteControls = {
  [Group in keyof StandInControls]: {
    [Name in keyof StandInControls[Group]]: RemoteMethod<StandInControls[Group][Name]>;
  };
};

export interface Phone {
  page: Page;
  /** The stand-ins' controls. They also work before a launch and after a kill. */
  controls: RemoteControls;
  /** `linkPath` is the path of a link that opens the app. */
  launch(linkPath?: string): Promise<void>;
  /** Launches the app and signs in without going through the form. */
  signIn(account: { email: string }): Promise<void>;
  kill(): Promise<void>;
  relaunch(): Promise<void>;
  /** Sends the app to the background and back, which starts a sync. `isoTime` is the return time. */
  reopen(isoTime?: string): Promise<void>;
  setScreen(screen: Screen): Promise<void>;
  expectAccessible(): Promise<void>;
}

function createProxy<Target>(getProperty: (name: string) => unknown): Target {
  return new Proxy({}, { get: (_, name) => getProperty(String(name)) }) as Target;
}

/** Forwards `controls.group.method(...args)` to the same control inside the page. */
function createRemoteControls(page: Page): RemoteControls {
  const callControl = (group: string, method: string, args: unknown[]) =>
    page.evaluate(
      (call) => {
        const standIn = Reflect.get(window.hopmileFlowBridge.controls, call.group);
        return standIn[call.method](...call.args);
      },
      { group, method, args },
    );
  return createProxy((group) =>
    createProxy(
      (method) =>
        (...args: unknown[]) =>
          callControl(group, method, args),
    ),
  );
}

export async function openPhone(page: Page): Promise<Phone> {
  const controls = createRemoteControls(page);
  const devTools = await page.context().newCDPSession(page);

  async function setScreen({ size, insets }: Screen): Promise<void> {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }

  /** Loads the bundle afresh, which ends a running app and does not start a new one. */
  async function loadPage(): Promise<void> {
    await page.goto('/');
    const hasBridge = await page.evaluate(() => 'hopmileFlowBridge' in window);
    if (!hasBridge) throw new Error(`the bundle failed to load: ${await page.pageErrors()}`);
  }

  async function launch(linkPath = '/'): Promise<void> {
    await page.evaluate((url) => {
      history.replaceState(null, '', url);
      window.hopmileFlowBridge.launchApp();
    }, linkPath);
    await page.waitForFunction(
      () => window.hopmileFlowBridge.launchApp().session.getState().status !== 'loading',
    );
  }

  await page.addInitScript((apiUrl) => {
    window.hopmileFlowSettings = { apiUrl };
  }, API_URL);
  await setScreen(SCREENS.regular);
  await loadPage();

  return {
    page,
    controls,
    launch,
    async signIn({ email }) {
      const [code] = await Promise.all([requestSignInCode(email), launch()]);
      await page.evaluate(
        (credentials) =>
          window.hopmileFlowBridge
            .launchApp()
            .session.verifyCode(credentials.email, credentials.code),
        { email, code },
      );
    },
    kill: loadPage,
    async relaunch() {
      await loadPage();
      await launch();
    },
    async reopen(isoTime) {
      await controls.foreground.setValue(false);
      if (isoTime) await controls.clock.setNow(Date.parse(isoTime));
      await controls.foreground.setValue(true);
    },
    setScreen,
    async expectAccessible() {
      expect(await findAccessibilityFaults(page)).toEqual([]);
    },
  };
}
