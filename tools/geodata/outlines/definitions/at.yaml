at-a12:
  basis: The A12 from Langkampfen to Zirl
  accuracy_m: 2500
  roads:
    - half_width_m: 500
      line: 47.5620 12.1350, 47.5400 12.1120, 47.5170 12.0830, 47.4980 12.0650, 47.4850 12.0300, 47.4770 11.9880, 47.4630 11.9450, 47.4480 11.9050, 47.4370 11.8720, 47.4170 11.8370, 47.4010 11.8020, 47.3840 11.7770, 47.3680 11.7380, 47.3550 11.7030, 47.3370 11.6830, 47.3200 11.6580, 47.3060 11.6250, 47.2970 11.5900, 47.2870 11.5560, 47.2760 11.5200, 47.2690 11.4830, 47.2640 11.4450, 47.2560 11.4200, 47.2520 11.3950, 47.2550 11.3650, 47.2620 11.3250, 47.2640 11.2850, 47.2660 11.2500, 47.2690 11.2250
at-a1:
  basis: The A1 from Enns-Steyr to the Haid junction
  accuracy_m: 2500
  roads:
    - half_width_m: 400
      line: 48.2020 14.4800, 48.2080 14.4450, 48.2150 14.4100, 48.2230 14.3780, 48.2270 14.3500, 48.2220 14.3200, 48.2160 14.2950, 48.2080 14.2700, 48.1950 14.2430
at-vienna:
  basis: Border of the state of Vienna
  accuracy_m: 2000
  areas: { dataset: regions, names: [Vienna] }
at-burgenland:
  basis: Border of the state of Burgenland
  accuracy_m: 3000
  areas: { dataset: regions, names: [Burgenland] }
at-lower-austria:
  basis: The communes of the Wiener Umland air quality area
  accuracy_m: 5000
  communes:
    country: AT
    names:
      [
        Bad Deutsch-Altenburg,
        Bruck an der Leitha,
        Ebergassing,
        Enzersdorf an der Fischa,
        Fischamend Dorf,
        Göttlesbrunn,
        Götzendorf an der Leitha,
        Hainburg an der Donau,
        Haslau an der Donau,
        Himberg,
        Höflein,
        Klein-Neusiedl,
        '30734',
        Leopoldsdorf,
        Maria Lanzendorf,
        Petronell-Carnuntum,
        Rauchenwarth,
        Rohrau,
        Scharndorf,
        Schwadorf,
        Schwechat,
        Trautmannsdorf an der Leitha,
        Zwölfaxing,
        Aderklaa,
        Andlersdorf,
        Deutsch-Wagram,
        Eckartsau,
        Engelhartstetten,
        Gänserndorf,
        Glinzendorf,
        Groß-Enzersdorf,
        Großhofen,
        Haringsee,
        Lassee,
        Leopoldsdorf im Marchfelde,
        Mannsdorf an der Donau,
        Marchegg,
        Markgrafneusiedl,
        Obersiebenbrunn,
        Orth an der Donau,
        Parbasdorf,
        Raasdorf,
        Strasshof an der Nordbahn,
        Untersiebenbrunn,
        Weikendorf,
        Bisamberg,
        Gerasdorf bei Wien,
        Hagenbrunn,
        Korneuburg,
        Langenzersdorf,
        Achau,
        Biedermannsdorf,
        Brunn am Gebirge,
        Guntramsdorf,
        Hennersdorf,
        Laxenburg,
        Münchendorf,
        Vösendorf,
        Wiener Neudorf,
        Klosterneuburg,
      ]
  # Weiden an der March, which GeoNames lacks.
  rings:
    - 48.345 16.740, 48.345 16.850, 48.310 16.890, 48.270 16.880, 48.270 16.740
at-styria:
  basis: Greater Graz and the part of Styria outside the Alps
  accuracy_m: 8000
  areas: { dataset: regions, names: [Styria] }
  within: 47.45 16.25, 46.55 16.25, 46.55 15.30, 46.66 15.21, 46.76 15.17, 46.86 15.18, 46.94 15.22, 47.01 15.17, 47.05 15.05, 47.09 15.07, 47.08 15.20, 47.09 15.29, 47.16 15.30, 47.22 15.32, 47.21 15.38, 47.15 15.42, 47.18 15.52, 47.24 15.61, 47.27 15.72, 47.31 15.83, 47.33 15.94, 47.41 16.00, 47.45 16.05
