import {
  createPhoneSchema,
  emailSchema,
  emergencyNumberSchema,
  nameSchema,
  newPasswordSchema,
  optionalEmailSchema,
  resetCodeSchema,
  textSchema,
} from '../../../src/utils/forms/fieldSchemas';

describe('nameSchema', () => {
  it.each([
    ['  Sam \n Okafor ', 'Sam Okafor'],
    ['\u202ASam\u202C\u0000', 'Sam'],
  ])('reads %j as %j', (text, expected) => {
    expect(nameSchema.validateSync(text)).toBe(expected);
  });

  it('counts an emoji as one character', () => {
    expect(nameSchema.validateSync('😀'.repeat(100))).toBe('😀'.repeat(100));
  });

  it('rejects 101 characters', () => {
    expect(() => nameSchema.validateSync('a'.repeat(101))).toThrow('Use 100 characters or fewer.');
  });

  it.each(['', '  ', '\u200B'])('rejects the blank name %j', text => {
    expect(() => nameSchema.validateSync(text)).toThrow('Enter a name.');
  });
});

describe('textSchema', () => {
  it('accepts 299 Cyrillic letters and an emoji', () => {
    expect(textSchema.isValidSync(`${'ж'.repeat(299)}😀`)).toBe(true);
  });

  it('keeps line breaks', () => {
    expect(textSchema.validateSync('Flat 2\r\nBlue door ')).toBe('Flat 2\nBlue door');
  });

  it.each(['\v', '\u2028'])('reads the pasted separator %j as a line break', separator => {
    expect(textSchema.validateSync(`Flat 4${separator}12 Elm Road`)).toBe('Flat 4\n12 Elm Road');
  });

  it('rejects 301 characters', () => {
    expect(() => textSchema.validateSync('a'.repeat(301))).toThrow('Use 300 characters or fewer.');
  });
});

describe('emailSchema', () => {
  it.each([
    ' Sam@Example.COM ',
    'mailto:sam@example.com?subject=Hi',
    'Sam Okafor <sam@example.com>',
    '\u200Esam@example.com',
    'sam@example.com.',
    'sam@example.com;',
    'ｓａｍ＠example.com',
  ])('reads %j as the bare address', text => {
    expect(emailSchema.validateSync(text)).toBe('sam@example.com');
  });

  it.each([
    ['o’brien+sos@example.co.uk', "o'brien+sos@example.co.uk"],
    ['anna@münchen.example', 'anna@münchen.example'],
  ])('reads %j as %j', (text, expected) => {
    expect(emailSchema.validateSync(text)).toBe(expected);
  });

  it.each([
    'sam@gmail',
    'sam @example.com',
    'sam@example..com',
    'a@example.com, b@example.com',
    'josé@example.com',
  ])('rejects %j', text => {
    expect(() => emailSchema.validateSync(text)).toThrow(
      'Enter an email address like name@example.com.',
    );
  });

  it('rejects 255 characters', () => {
    expect(emailSchema.isValidSync(`${'a'.repeat(243)}@example.com`)).toBe(false);
  });

  it('rejects a blank address', () => {
    expect(() => emailSchema.validateSync(' ')).toThrow('Enter your email address.');
  });

  it('accepts a blank optional address', () => {
    expect(optionalEmailSchema.validateSync(' ')).toBe('');
  });
});

describe('createPhoneSchema', () => {
  it.each([
    '07700 900123',
    '(07700) 900-123',
    '+44 (0)7700 900123',
    '0044 7700 900123',
    '447700900123',
    '07700/900123',
    "'+447700900123",
    '"07700 900123",',
    'tel:+44-7700-900123',
    '\u202A+44 7700 900123\u202C',
    '٠٧٧٠٠٩٠٠١٢٣',
    '०७७००९००१२३',
    '＋４４７７００９００１２３',
  ])('reads %j in GB as E.164', text => {
    expect(createPhoneSchema('GB').validateSync(text)).toBe('+447700900123');
  });

  it.each([
    ['(202) 555-0123', '+12025550123'],
    ['011 44 7700 900123', '+447700900123'],
    ['0044 7700 900123', '+447700900123'],
  ])('reads %j in the US as %j', (text, expected) => {
    expect(createPhoneSchema('US').validateSync(text)).toBe(expected);
  });

  it.each(['', '+29051234', '+491234567890123', '+99912345678'])('keeps %j', text => {
    expect(createPhoneSchema('GB').validateSync(text)).toBe(text);
  });

  it.each(['+2905123', '+4912345678901234', '999'])('rejects the length of %j', text => {
    expect(() => createPhoneSchema('GB').validateSync(text)).toThrow(
      'Enter a phone number with 8 to 15 digits.',
    );
  });

  it.each(['07700 900123 ext 4', 'call me', '07700 900123/4', '07700 900123, 07700 900124'])(
    'rejects %j',
    text => {
      expect(() => createPhoneSchema('GB').validateSync(text)).toThrow(
        'Enter one phone number, without letters or an extension.',
      );
    },
  );

  it('asks for the calling code when the country is unknown', () => {
    expect(() => createPhoneSchema(null).validateSync('07700 900123')).toThrow(
      'Start the number with its country code, like +44.',
    );
  });
});

describe('newPasswordSchema', () => {
  it.each([
    [8, 'a'],
    [72, 'a'],
    [8, '😀'],
    [18, '😀'],
    [36, 'e\u0301'],
  ])('accepts %i × %s', (count, character) => {
    expect(newPasswordSchema.isValidSync(character.repeat(count))).toBe(true);
  });

  it.each(['a', '😀'])('rejects 7 × %s', character => {
    expect(() => newPasswordSchema.validateSync(character.repeat(7))).toThrow(
      'Use at least 8 characters.',
    );
  });

  it.each([
    [73, 'a'],
    [19, '😀'],
    [37, 'é'],
  ])('rejects %i × %s', (count, character) => {
    expect(() => newPasswordSchema.validateSync(character.repeat(count))).toThrow(
      'That password is too long.',
    );
  });

  it('keeps surrounding spaces', () => {
    expect(newPasswordSchema.validateSync(' correct horse ')).toBe(' correct horse ');
  });
});

describe('resetCodeSchema', () => {
  it.each([' 123 456 ', '123-456', '١٢٣٤٥٦'])('reads %j as six digits', text => {
    expect(resetCodeSchema.validateSync(text)).toBe('123456');
  });

  it('rejects five digits', () => {
    expect(() => resetCodeSchema.validateSync('12345')).toThrow(
      'Enter the 6-digit code from the email.',
    );
  });
});

describe('emergencyNumberSchema', () => {
  it.each([
    ['9-1-1', '911'],
    ['+44 20 7946 0000', '+442079460000'],
  ])('reads %j as %j', (text, expected) => {
    expect(emergencyNumberSchema.validateSync(text)).toBe(expected);
  });

  it.each(['9', 'SOS', '112/999'])('rejects %j', text => {
    expect(emergencyNumberSchema.isValidSync(text)).toBe(false);
  });
});
