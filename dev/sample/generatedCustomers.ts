import { range } from 'es-toolkit';
import moment from 'moment';
import { foldText } from '@/domain/text';

// The list lengths are coprime, so names and companies do not repeat together. No first name sorts before D,
// which leaves the top of the directory to the customers that the other sample sets refer to.
const FIRST_NAMES =
  `Defne Derya Ece Éloïse Engin Fatih Figen Gizem Hakan Hande Irmak İpek İsmail Julien Kerem Leyla Melis
  Nazlı Oya Ömer Pelin Rıza Seda Şule Tolga Umut Ülkü Volkan William Yasemin Zafer`.split(/\s+/);
const SURNAMES = `Acar Aydın Bulut Çelik Doğan Ekinci Güneş Işık Kaplan Karaca Kılıç Korkmaz Lecœur Özdemir Polat Sezer
  Şimşek Taş Tekin Uçar Ünal Yalçın Yıldız`.split(/\s+/);
const BRANDS = 'Anka Çınar Efes Fener Galata Kuzey Liman Meriç Nar Pera Safir Toros Yelken'.split(' ');
const TRADES = 'Ajans Denetim Enerji Gıda İnşaat Klinik Medya Otomotiv Tasarım Tekstil Turizm'.split(' ');
const OWNER_IDS = ['deniz', null, 'emre', 'burak', null];

export function generateCustomers(customerCount: number) {
  return range(customerCount).map((index) => {
    const pickValue = <Value>(values: Value[]) => values[index % values.length];
    return {
      id: `customer-${index}`,
      name: `${pickValue(FIRST_NAMES)} ${pickValue(SURNAMES)}`,
      companyName: `${pickValue(BRANDS)} ${pickValue(TRADES)}`,
      phones: [`+90555${7_000_000 + index * 3_917}`],
      email: foldText(`${pickValue(FIRST_NAMES)}@${pickValue(BRANDS)}${pickValue(TRADES)}.example`),
      ownerId: pickValue(OWNER_IDS),
      createdAt: moment()
        .subtract(10 + index * 4, 'days')
        .toISOString(),
    };
  });
}
