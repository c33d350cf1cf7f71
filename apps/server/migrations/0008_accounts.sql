UPDATE users
  SET display_name = coalesce(nullif(btrim(regexp_replace(
    regexp_replace(display_name, '[\t\n\r]+', ' ', 'g'),
    '[\u0001-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2064\u2066-\u2069\ufeff]',
    '', 'g')), ''), 'Unnamed')
  WHERE display_name ~ '[^ -~]';
