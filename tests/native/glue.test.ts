import { readdirSync, readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, it } from 'vitest';
import { APP, ROOT } from './expo';

registerDynamicLanguage({ swift, kt: kotlin });

const read = (path: string) => readFileSync(APP + path, 'utf8');
const captured = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]!))].sort();

const nativeFiles = ['modules', 'plugins', 'targets'].flatMap((folder) =>
  readdirSync(APP + folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(swift|kt)$/.test(file))
    .map((file) => `${folder}/${file}`),
);
const identifiers = JSON.parse(read('identifiers.json'));
const swiftModule = read('modules/phone-glue/ios/PhoneGlueModule.swift');
const kotlinModule = read('modules/phone-glue/android/src/main/java/org/smartlock/glue/PhoneGlueModule.kt');
const intent = read('targets/widget/_shared/OperateLockIntent.swift');
const snapshot = read('targets/widget/WidgetSnapshot.swift');
const glue = read('src/platform/glue.ts');

function syntaxErrors(language: string, source: string) {
  const errors = parse(language, source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  return errors.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

function swiftFields(source: string, name: string) {
  return captured(source.match(new RegExp(`struct ${name}:[^]*?\\n(?:\\}|\\n)`))![0], /^ {2}let (\w+):/gm);
}

function typeScriptFields(file: string, name: string) {
  const source = readFileSync(`${ROOT}packages/app-core/src/${file}`, 'utf8');
  return captured(source.match(new RegExp(`interface ${name} \\{[^]*?\\n\\}`))![0], /^ {2}(\w+)\??:/gm);
}

describe('Swift and Kotlin', () => {
  it.each(nativeFiles)('%s parses', (file) => {
    expect(syntaxErrors(file.split('.').at(-1)!, read(file))).toEqual([]);
  });

  it('would be caught with a syntax error', () => {
    expect(syntaxErrors('swift', 'struct { let = ) }')).not.toEqual([]);
    expect(syntaxErrors('kt', 'class { fun = ) }')).not.toEqual([]);
  });

  it('export the module and the functions that TypeScript calls', () => {
    const declared = (source: string) => captured(source, /^ {2}(\w+)\(.*\): Promise/gm);
    const exported = (source: string) => captured(source, /AsyncFunction\("(\w+)"\)/g);
    expect(exported(swiftModule)).toEqual(declared(glue));
    expect(exported(kotlinModule)).toEqual(declared(glue.split('iOS alone')[0]!));
    expect(captured(swiftModule + kotlinModule, /\bName\("(\w+)"\)/g)).toEqual(
      captured(glue, />\('(\w+)'\)/g),
    );
    expect(captured(swiftModule, /(?:Events|sendEvent)\("(\w+)"/g)).toEqual(
      captured(glue, /event: '(\w+)'/g),
    );
  });
});

describe('the iOS widget', () => {
  it.each([
    ['WidgetSnapshot', snapshot, 'widget/snapshot.ts'],
    ['WidgetSlot', snapshot, 'widget/snapshot.ts'],
    ['WidgetButton', snapshot, 'widget/snapshot.ts'],
    ['WidgetTap', intent, 'ports.ts'],
  ])('has the fields of %s', (name, source, file) => {
    expect(swiftFields(source, name)).toEqual(typeScriptFields(file, name));
    expect(swiftFields(source, name).length).toBeGreaterThan(2);
  });

  it('shares its store keys, announcements and app group with the app', () => {
    const widget = intent + snapshot;
    for (const pattern of [/forKey: "([\w.]+)"/g, /Notification\.Name\("([\w.]+)"\)/g]) {
      expect(captured(widget, pattern)).toHaveLength(2);
      expect(captured(widget, pattern)).toEqual(captured(swiftModule, pattern));
    }
    const groupPrefix = captured(read('app.config.ts'), /appGroup = `([\w.]+)\$\{appId\}`/g);
    for (const source of [swiftModule, read('targets/widget/_shared/SharedStore.swift')]) {
      expect(captured(source, /suiteName: "([\w.]+)" \+/g)).toEqual(groupPrefix);
    }
  });

  it('uses the names of the widget, its intent and the link scheme', () => {
    const kinds = captured(swiftModule + read('targets/widget/LocksWidget.swift'), /[kK]ind: "(\w+)"/g);
    expect(kinds).toEqual([identifiers.widgetName]);
    expect(captured(read('targets/widget/LocksView.swift'), /Button\(intent: (\w+)\(/g)).toEqual(
      captured(intent, /struct (\w+): LiveActivityIntent/g),
    );
    expect(captured(snapshot, /"(\w+):\/\/"/g)).toEqual([identifiers.scheme]);
  });
});

it("the Android receiver has the widget's name, and stamps the field that a tap's deadline counts from", () => {
  const receiver = read(`plugins/${identifiers.widgetName}.kt`);
  expect(captured(receiver, /class (\w+) :/g)).toEqual([identifiers.widgetName]);
  expect(captured(receiver, /putDouble\("(\w+)"/g)).toEqual(['tappedAt']);
  expect(typeScriptFields('ports.ts', 'WidgetTap')).toContain('tappedAt');
});
