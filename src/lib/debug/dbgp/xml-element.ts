import { XMLParser } from 'fast-xml-parser';

/** An element of a DBGp packet. Its children are listed by tag name, without their namespace. */
export interface XmlElement {
  attributes?: Partial<Record<string, string>>;
  text?: string;
  error?: XmlElement[];
  message?: XmlElement[];
  stack?: XmlElement[];
  property?: XmlElement[];
  /** Xdebug sends these four as base64 elements, in place of attributes, when one of them is not plain ASCII. */
  name?: XmlElement[];
  fullname?: XmlElement[];
  classname?: XmlElement[];
  value?: XmlElement[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: 'attributes',
  attributeNamePrefix: '',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  removeNSPrefix: true,
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute): boolean => !isAttribute,
});

/** Returns undefined for a packet that answers no command, such as the engine's greeting. */
export function parseResponse(packet: string): XmlElement | undefined {
  return (parser.parse(packet) as { response?: XmlElement[] }).response?.[0];
}
