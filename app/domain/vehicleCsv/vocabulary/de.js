export default {
  headers: {
    plate: `Kennzeichen, Amtliches Kennzeichen, Amtl. Kennzeichen, Kfz-Kennzeichen, Kennz., KZ, Nummernschild,
      Kontrollschild`,
    plate_country: 'Zulassungsland, Länderkennzeichen, LKZ',
    class: 'Fahrzeugart, Fahrzeugklasse, Fahrzeugkategorie, Fzg.-Art',
    euro_standard:
      'Schadstoffklasse, Emissionsklasse, Abgasnorm, Abgasklasse, Euronorm, Euroklasse, Schadstoffnorm',
    fuel: 'Kraftstoff, Kraftstoffart, Treibstoff, Kraftstoffart oder Energiequelle',
    engine_fuel: 'Kraftstoff des Verbrenners',
    gross_weight_t: `Zulässiges Gesamtgewicht, Zul. Gesamtgewicht, Zulässige Gesamtmasse, Zul. Gesamtmasse, Gesamtgewicht,
      Gesamtmasse, Höchstzulässiges Gesamtgewicht, Zuggesamtgewicht, Gesamtzuggewicht, zGG, zGM, zul. GG,
      hzG`,
    first_registered_on:
      'Erstzulassung, Datum der Erstzulassung, Erstzulassungsdatum, Erstzul., EZ, Erste Inverkehrsetzung',
  },
  fallbackHeaders: {
    plate_country: 'Land',
    class: 'Art, Klasse, Kategorie, Typ, Fahrzeugtyp',
    fuel: 'Antrieb, Antriebsart',
    gross_weight_t: 'Gewicht, Technisch zulässige Gesamtmasse, tzGm',
  },
  classes: {
    truck: `Lkw, Lastkraftwagen, Lastwagen, SZM, Sattelzugmaschine, Sattelzug, Sattelschlepper,
      Sattelzugfahrzeug, Zugmaschine, Gliederzug, Hängerzug, Motorwagen, Lkw mit Anhänger, Kipper`,
    bus: 'Bus, Linienbus, Stadtbus, Gelenkbus, Omnibus, Kraftomnibus, KOM',
    coach: 'Reisebus, Fernbus, Reisecar',
    van: 'Transporter, Kleintransporter, Kastenwagen, Lieferwagen, Leichtes Nutzfahrzeug, LNF, Sprinter',
    car: 'Pkw, Personenkraftwagen, Personenwagen, Kombi, Auto',
    trailer: `Anhänger, Auflieger, Sattelauflieger, Sattelanhänger, Kühlauflieger, Lkw-Anhänger, Hänger, Anh, SAnh`,
  },
  fuels: {
    diesel: 'Diesel, Dieselkraftstoff, DK, D',
    petrol: 'Benzin, Super, Ottokraftstoff, B',
    electric: 'Elektro, Elektrisch, Strom, Reines Elektrofahrzeug, E',
    hybrid: 'Hybrid, Hybr.',
    gas: 'Gas, Erdgas, Erdgas NG, Flüssiggas, Flüssigerdgas',
    hydrogen: 'Wasserstoff, Brennstoffzelle, BZ/Wasserstoff',
  },
  hybrids: {
    diesel: 'Hybr.Diesel/E, Hybr.Diesel/E ext.aufl., Hybr.D/E ext.aufl.',
    petrol: 'Hybr.Benzin/E, Hybr.Benzin/E ext.aufl., Hybr.B/E ext.aufl.',
  },
  totals: 'Summe, Gesamt, Gesamtsumme, Zwischensumme, Ergebnis',
  months: `Januar Jänner, Februar, März Mrz, April, Mai, Juni, Juli, August, September, Oktober, November,
      Dezember`,
};
