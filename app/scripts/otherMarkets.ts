export const COMMON_MAKES =
  'Toyota,Mercedes-Benz,BMW,Ford,Honda,Subaru,Hyundai,Nissan,Lexus,Volkswagen,Opel,Mitsubishi,Kia,Jeep,Chevrolet,Mazda,Audi'.split(
    ',',
  );

/** European and Asian models common in Georgia that the American database lacks. The years are model-written. */
export const OTHER_MARKETS: Record<string, string> = {
  Toyota:
    'Aqua 2011-, Vitz 1999-2019, Ist 2002-2016, Passo 2004-2023, Auris 2006-2018, Avensis 1997-2018, Alphard 2002-, Estima 1990-2019, Ipsum 1996-2009, Wish 2003-2017, Noah 2001-, Voxy 2001-, Sienta 2003-, Corolla Fielder 2000-2025, Harrier 1997-, Hilux 1980-, HiAce 1980-, Land Cruiser Prado 1990-',
  Honda: 'Jazz 2001-, Fit 2001-, Vezel 2013-, Stepwgn 1996-, Stream 2000-2014, Elysion 2004-2013, Freed 2008-',
  Nissan:
    'March 1982-2022, Micra 1982-, Note 2004-, Tiida 2004-2018, X-Trail 2000-, Qashqai 2006-, Serena 1991-, Elgrand 1997-, Patrol 1980-, Skyline 1980-',
  Mitsubishi:
    'Delica 1980-, Pajero 1982-2021, Pajero iO 1998-2007, Colt 1980-, L200 1980-, Airtrek 2001-2008, ASX 2010-',
  Mazda: 'Demio 1996-2019, Axela 2003-2019, Atenza 2002-2019, Verisa 2004-2015',
  Subaru: 'XV 2011-2023, Levorg 2014-',
  Suzuki: 'Jimny 1980-, Escudo 1988-2024, Swift 1983-',
  'Mercedes-Benz': '190 1982-1993, A-Class 1997-, Vito 1996-, Viano 2003-2014, V-Class 1996-, Sprinter 1995-',
  BMW: '116i 2004-, 118d 2004-, 316i 1987-2016, 320d 1998-, 520d 2000-, 520i 1980-, 530d 1998-',
  Volkswagen:
    'Polo 1980-, Caddy 1980-, Touran 2003-, Sharan 1995-2022, Transporter 1980-, Vento 1992-1998, Crafter 2006-',
  Audi: 'A1 2010-, A2 1999-2005, Q2 2016-',
  Ford: 'Mondeo 1993-2022, Kuga 2008-, Transit 1980-, Galaxy 1995-2023, Fiesta 1980-2023',
  Opel: 'Astra 1991-, Corsa 1982-, Vectra 1988-2008, Zafira 1999-2019, Omega 1986-2003, Combo 1986-, Meriva 2003-2017, Insignia 2008-2022, Mokka 2012-',
  Skoda: 'Octavia 1996-, Fabia 1999-, Superb 2001-, Rapid 2012-2022, Yeti 2009-2017, Kodiaq 2016-, Karoq 2017-',
  Renault: 'Clio 1990-, Megane 1995-, Logan 2004-, Duster 2010-, Sandero 2007-, Kangoo 1997-, Captur 2013-',
  Dacia: 'Logan 2004-, Duster 2010-, Sandero 2008-',
  Peugeot: '206 1998-2012, 207 2006-2014, 208 2012-, 307 2001-2008, 308 2007-, 3008 2008-, Partner 1996-',
  Citroen: 'C3 2002-, C4 2004-, C5 2001-2017, Berlingo 1996-',
  Fiat: 'Punto 1993-2018, Panda 1980-, Doblo 2000-',
  Seat: 'Ibiza 1984-, Leon 1999-, Ateca 2016-',
  Hyundai: 'Getz 2002-2011, i10 2007-, i20 2008-, i30 2007-, ix35 2009-2015, H-1 1997-2021, Creta 2014-',
  Kia: 'Ceed 2006-, Picanto 2004-, Cerato 2003-',
  Lada: 'Niva 1980-, 2106 1980-2006, 2107 1982-2012, Priora 2007-2018, Granta 2011-, Vesta 2015-',
  Daewoo: 'Matiz 1998-2015, Nexia 1994-2016',
  BYD: 'Atto 3 2022-, Dolphin 2021-, Seal 2022-, Song Plus 2020-',
};
