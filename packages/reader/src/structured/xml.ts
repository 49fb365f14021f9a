import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { refuse } from './refusals.ts';

const MAX_NESTING = 64;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  htmlEntities: true,
  maxNestedTags: MAX_NESTING,
});

/** An element, whose descendants are reached by paths such as "Party/Name" or "Amount/@_currencyID". */
export class XmlElement {
  private readonly node: unknown;

  constructor(node: unknown) {
    this.node = node;
  }

  all(path: string): XmlElement[] {
    return path
      .split('/')
      .reduce<unknown[]>((nodes, name) => nodes.flatMap((node) => child(node, name) ?? []), [this.node])
      .map((node) => new XmlElement(node));
  }

  first(...paths: string[]): XmlElement | undefined {
    return paths.flatMap((path) => this.all(path))[0];
  }

  /** The texts at these paths, in the paths' order. */
  texts(...paths: string[]): string[] {
    return paths
      .flatMap((path) => this.all(path))
      .map(({ node }) => child(node, '#text') ?? node)
      .filter((text): text is string => typeof text === 'string' && text !== '');
  }

  text(...paths: string[]): string | undefined {
    return this.texts(...paths)[0];
  }
}

function child(node: unknown, name: string): unknown {
  return typeof node === 'object' && node !== null ? Reflect.get(node, name) : undefined;
}

/** XML names its own encoding, by byte order mark or declaration (XML 1.0, appendix F). */
function encodingOf(bytes: Uint8Array): string {
  if (bytes[0] === 0xff) return 'utf-16le';
  if (bytes[0] === 0xfe) return 'utf-16be';
  const declared = /^<\?xml[^>]*encoding=["']((?!utf)[\w-]+)/i.exec(new TextDecoder().decode(bytes.subarray(0, 100)));
  return declared?.[1] ?? 'utf-8';
}

/** The document, whose one child is the root element. */
export function parseXml(bytes: Uint8Array): XmlElement {
  try {
    const text = new TextDecoder(encodingOf(bytes)).decode(bytes).trimStart();
    // No invoice format declares entities, so none is ever expanded.
    if (!text.includes('<!ENTITY') && XMLValidator.validate(text) === true) return new XmlElement(parser.parse(text));
  } catch {
    // An unknown encoding, or nesting past the limit: refused like any other damage.
  }
  throw refuse.damagedXml();
}
