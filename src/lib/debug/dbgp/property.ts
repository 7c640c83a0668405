import { Buffer } from 'buffer';
import type { XmlElement } from './xml-element';

/** A variable, an array item or an object's property. */
export interface Property {
  name: string;
  /** The path that fetches the property, with one byte in each character: an array key need not be UTF-8. */
  fullName: string;
  /** Such as `int`, `string`, `array`, `object` or `uninitialized`. */
  type: string;
  className: string;
  isEnum: boolean;
  /** A scalar as text, or the start of a string. */
  content: Buffer;
  /** The length of a whole string. */
  byteCount: number;
  childCount: number;
  /** One page of the children. Absent for a property that came as a child itself. */
  children?: Property[];
}

export function parseProperty(element: XmlElement = {}): Property {
  const { attributes = {} } = element;
  const readField = (field: 'name' | 'fullname' | 'classname'): Buffer =>
    readContent(element[field]?.[0] ?? { text: attributes[field] });
  return {
    name: readField('name').toString('utf8'),
    fullName: readField('fullname').toString('latin1'),
    type: attributes.type ?? 'null',
    // The name of an anonymous class continues after a NUL with its location.
    className: readField('classname').toString('utf8').replace(/\0.*/s, ''),
    isEnum: attributes.facet?.split(' ').includes('enum') ?? false,
    content: readContent(element.value?.[0] ?? element),
    byteCount: Number(attributes.size ?? 0),
    childCount: Number(attributes.numchildren ?? 0),
    children: element.property?.map(parseProperty),
  };
}

function readContent({ text = '', attributes }: XmlElement): Buffer {
  return Buffer.from(text, attributes?.encoding === 'base64' ? 'base64' : 'utf8');
}
